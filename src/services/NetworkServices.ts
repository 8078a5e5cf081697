/** The services that talk to the backend. */
export type NetworkServices = object;
