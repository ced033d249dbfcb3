import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column } from './Stack';

interface FrameProps {
  header: ReactNode;
  children: ReactNode;
}

function Frame({ header, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.header}>{header}</View>
      {children}
    </View>
  );
}

interface ScreenProps {
  title: string;
  /** An editor closes with a cross rather than a back arrow. */
  isEditor?: boolean;
  /** One outlined `IconButton`. */
  headerAction?: ReactNode;
  /** A `ScrollBody` or a list, then optionally a `Footer`. */
  children: ReactNode;
}

/** A screen of the stack. */
export function Screen({
  title,
  isEditor = false,
  headerAction,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const header = (
    <>
      <IconButton
        icon={isEditor ? 'close' : 'chevron-back'}
        label={isEditor ? 'Close' : 'Back'}
        isOutlined
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="section"
        isCentered
        isCompact
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.headerAction}>{headerAction}</View>
    </>
  );
  return <Frame header={header}>{children}</Frame>;
}

interface TabScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function TabScreen({
  title,
  subtitle,
  children,
}: TabScreenProps): ReactElement {
  const navigation = useNavigation();
  const header = (
    <>
      <Column isFlexible>
        {/* The space keeps the line's height while the subtitle loads. */}
        <AppText
          variant="caption"
          color="textSecondary"
          isCompact
          numberOfLines={1}
        >
          {subtitle || ' '}
        </AppText>
        <AppText role="heading" variant="title" isCompact>
          {title}
        </AppText>
      </Column>
      <IconButton
        icon="settings-outline"
        label="Settings"
        isOutlined
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return <Frame header={header}>{children}</Frame>;
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
  headerAction: { width: MIN_TOUCH_SIZE },
}));
