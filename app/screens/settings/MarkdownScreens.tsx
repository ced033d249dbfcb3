import type { ReactElement } from 'react';

import { MarkdownPage } from '@/components/settings/MarkdownPage';
import { Screen } from '@/components/ui/Screen';

// babel-plugin-inline-import resolves relative paths only.
import helpMarkdown from '../../../assets/pages/help.md';
import legalMarkdown from '../../../assets/pages/legal.md';
import licensesMarkdown from '../../../assets/pages/licenses.md';

export function HelpScreen(): ReactElement {
  return (
    <Screen title="Help">
      <MarkdownPage markdown={helpMarkdown} />
    </Screen>
  );
}

export function LegalScreen(): ReactElement {
  return (
    <Screen title="Legal">
      <MarkdownPage markdown={`${legalMarkdown}\n${licensesMarkdown}`} />
    </Screen>
  );
}
