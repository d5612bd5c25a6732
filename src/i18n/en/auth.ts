export const auth = {
  signIn: { title: 'Sign in', email: 'Email', sendCode: 'Send code', code: '6-digit code' },
  setup: { title: 'Set up your shop', name: 'Shop name', create: 'Create shop' },
} as const;
