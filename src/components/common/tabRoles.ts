import { Platform, type Role, type ViewProps } from 'react-native';

// On iOS, the roles `tab` and `tablist` set no accessibility trait. VoiceOver's tabs are the
// buttons inside a native view with the tab bar trait, whose role Android rejects.

export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';

export const TAB_LIST_PROPS: Pick<ViewProps, 'accessibilityRole' | 'collapsable' | 'role'> =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
