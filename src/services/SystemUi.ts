export interface DestructiveConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

export interface TextFile {
  fileName: string;
  content: string;
}

/** Interface elements that iOS presents on the app's behalf. */
export interface SystemUi {
  /** Shows an alert with Cancel and a destructive button. Resolves true for the latter. */
  confirmDestructiveAction(confirmation: DestructiveConfirmation): Promise<boolean>;
  /** Opens this app's page in the Settings app. */
  openAppSettings(): Promise<void>;
  /** Opens the Health app, where the user changes this app's read access. */
  openHealthApp(): Promise<void>;
  /** Presents the share sheet for `file`, and leaves no copy on disk afterwards. */
  shareFile(file: TextFile): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
}
