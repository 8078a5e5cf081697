/** The device services that only the anchor watch uses. */
export type AnchorServices = object;
