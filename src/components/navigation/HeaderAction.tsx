import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton, type IconButtonProps } from '@/components/common/IconButton';

const MIN_WIDTH_FOR_LABEL = 385;

/** A labelled pill that shrinks to its icon on a narrow screen or with large text. */
export function HeaderAction(props: Required<IconButtonProps>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_LABEL ? (
    <Button {...props} shape="pill" />
  ) : (
    <IconButton {...props} />
  );
}
