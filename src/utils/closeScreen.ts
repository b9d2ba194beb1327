interface ScreenNavigation {
  isFocused(): boolean;
  goBack(): void;
}

/** Goes back after a request. If the user has left meanwhile, `goBack` would close another screen. */
export function closeScreen(navigation: ScreenNavigation): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
