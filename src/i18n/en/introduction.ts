export const introduction = {
  skip: 'Skip',
  continue: 'Continue',
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  activity: {
    title: 'Welcome to Lake\u00a0Lucerne',
    message: 'How are you out on the water? The map shows the rules for your craft, even offline.',
  },
  limits: {
    title: 'An aid, not a nautical chart',
    message: 'You stay in command. Keep a lookout.',
    depth: 'It has no depths. The blue bands show distance from the shore.',
    warnings: 'It has no storm warnings and no temporary orders.',
    precedence: 'Buoys, lights and the police always come first.',
  },
  location: {
    title: 'Why it needs your location',
    message: 'Your device asks next. Choose precise location.',
    speed: 'To show your speed and warn you before a shore zone or closed area.',
    anchor: 'To wake you if your anchor drags.',
    privacy: 'Your position stays on this device unless you share it.',
  },
};
