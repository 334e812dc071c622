export type SocialProvider = 'google' | 'apple';

export type AppleButtonProps = { busy: boolean; disabled: boolean; onPress: () => void };
