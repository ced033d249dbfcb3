import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import type { Editor } from '@/hooks/useEditor';

interface SaveFooterProps {
  label: string;
  editor: Editor;
  onSave: () => void;
  isDisabled?: boolean;
}

export function SaveFooter({
  label,
  editor,
  onSave,
  isDisabled = false,
}: SaveFooterProps): ReactElement {
  return (
    <Footer>
      {editor.errorMessage && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={editor.errorMessage}
        />
      )}
      <Button
        label={label}
        isBusy={editor.isSaving}
        isDisabled={isDisabled}
        onPress={onSave}
      />
    </Footer>
  );
}
