import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../text/Text';

/**
 * Text that a screen reader speaks when it appears or changes. A browser goes by the role;
 * a phone, where that role says nothing by itself, by the announcement.
 */
export function LiveText({ children, role = 'alert', ...props }) {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role={role} {...props}>
      {children}
    </Text>
  );
}
