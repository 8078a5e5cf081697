export default function IntroductionScreen() {
  return null;
}
