// The screens of someone who is signed out, by route name.
export {};
