interface Window {
  /** What app.html offers the panel and the browser tests, once it has loaded. */
  pakka?: {
    signIn(phone: string): Promise<void>;
    installed: Promise<void>;
  };
}
