import type { ReactElement } from 'react';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui/AppText';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { createStyleHook } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';
import { TEXT_STYLES } from '@/theme/typography';

const RENDER_RULES: RenderRules = {
  // The default rule draws the same text, without the heading role.
  textgroup: (node, children, parentNodes) => (
    <AppText
      key={node.key}
      {...(parentNodes[0]?.type.startsWith('heading') && { role: 'heading' })}
    >
      {children}
    </AppText>
  ),
};

export function MarkdownPage({ markdown }: { markdown: string }): ReactElement {
  return (
    <ScrollBody>
      <Markdown style={useStyles()} rules={RENDER_RULES}>
        {markdown}
      </Markdown>
    </ScrollBody>
  );
}

const useStyles = createStyleHook(colors => ({
  body: { ...TEXT_STYLES.body, color: colors.text },
  heading2: {
    ...TEXT_STYLES.value,
    marginTop: SPACING.lg,
    marginBottom: SPACING.sm,
  },
  heading3: {
    ...TEXT_STYLES.cardTitle,
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  paragraph: { marginTop: 0, marginBottom: SPACING.md },
  // With the default bold weight, Android would not find the font family.
  strong: {
    fontFamily: TEXT_STYLES.cardTitle.fontFamily,
    fontWeight: 'normal',
  },
  bullet_list: { marginBottom: SPACING.sm },
  ordered_list: { marginBottom: SPACING.sm },
  list_item: { marginBottom: 6 },
  bullet_list_icon: { marginLeft: 2, color: colors.textSecondary },
  ordered_list_icon: { marginLeft: 2, color: colors.textSecondary },
}));
