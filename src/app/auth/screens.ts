export const authScreens = { SignIn: () => null };
