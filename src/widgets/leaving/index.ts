export * from './delete-account-form';
export * from './download-data-row';
export * from './sign-out-row';
