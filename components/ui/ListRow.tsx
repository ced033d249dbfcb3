import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinLabelParts } from '@/domain/text';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string | undefined;
  /** The most lines that `detail` may take. */
  detailLineCount?: number;
  titleColor?: ColorName;
  /** Shown beside the title. */
  titleBadge?: ReactNode;
  leading?: ReactNode;
  /** Shown after the text, inside the pressable area. A pressable row defaults to a chevron. */
  accessory?: ReactNode;
  /** The text of `accessory`, for screen readers. */
  accessoryLabel?: string;
  /** A separate control at the end of the row. */
  control?: ReactNode;
  onPress?: (() => void) | undefined;
}

export function ListRow({
  title,
  detail,
  detailLineCount,
  titleColor = 'text',
  titleBadge,
  leading,
  control,
  onPress,
  accessory = onPress && !control && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  ),
  accessoryLabel,
}: ListRowProps): ReactElement {
  const contentStyle = [
    styles.content,
    leading !== undefined && styles.contentWithLeading,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Column style={styles.titles}>
          <Row canWrap style={styles.titleLine}>
            <AppText variant="bodyStrong" color={titleColor}>
              {title}
            </AppText>
            {titleBadge}
          </Row>
          {detail ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={detailLineCount}
            >
              {detail}
            </AppText>
          ) : null}
        </Column>
        {accessory}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          label={joinLabelParts([title, detail, accessoryLabel])}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  // The control moves below the content when less than the content's basis is left.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: 14,
  },
  contentWithLeading: { flexBasis: 172 },
  content: {
    flexGrow: 1,
    maxWidth: '100%',
    flexBasis: 110,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  // The accessory moves below the titles when less than their basis is left.
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  titleLine: { rowGap: 0 },
  titles: { flexGrow: 1, maxWidth: '100%', flexBasis: 120 },
});
