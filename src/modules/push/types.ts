export type Push = {
  /** A push replaces any other with its id. */
  id: string;
  title: string;
  body: string;
  /** The address of its subject in the app. */
  link: string;
};

/** Each `on…` reports until the function that it returns is called. */
export type PushGateway = {
  /** Asks to show pushes on this device. False if the person refuses. */
  register: () => Promise<boolean>;
  onMessage: (receive: (push: Push) => void) => () => void;
  onOpen: (open: (link: string) => void) => () => void;
};
