/** What each sign-in field needs for the right keyboard and for autofill. */
export const FIELDS = {
    name: { name: 'displayName', label: 'Name', autoComplete: 'name', autoCapitalize: 'words', maxLength: 40 },
    email: {
        name: 'email',
        label: 'Email',
        autoComplete: 'email',
        inputMode: 'email',
        autoCapitalize: 'none',
        autoCorrect: false,
    },
    password: { name: 'password', label: 'Password', secret: true, autoComplete: 'current-password' },
    newPassword: {
        name: 'password',
        label: 'Password',
        secret: true,
        autoComplete: 'new-password',
        hint: 'At least 8 characters.',
    },
    phone: {
        name: 'phone',
        label: 'Phone number',
        autoComplete: 'tel',
        inputMode: 'tel',
        placeholder: '+34 612 345 678',
    },
    code: { name: 'code', label: 'Code', autoComplete: 'one-time-code', inputMode: 'numeric', maxLength: 6 },
};
