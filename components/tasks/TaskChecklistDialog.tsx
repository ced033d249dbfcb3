import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { useFormatter } from '@/contexts/ServicesContext';
import { listIds } from '@/domain/collections';
import type { Task } from '@/types/records';

interface TaskChecklistDialogProps {
  title: string;
  /** Soonest first. The first is selected to begin with. */
  tasks: readonly Task[];
  onClose: (taskIds: string[] | null) => void;
}

export function TaskChecklistDialog({
  title,
  tasks,
  onClose,
}: TaskChecklistDialogProps): ReactElement {
  const formatter = useFormatter();
  const [taskIds, setTaskIds] = useState(listIds(tasks.slice(0, 1)));
  return (
    <Dialog
      icon="checkmark"
      tone="success"
      title={title}
      message="Are any of its tasks done too?"
      onDismiss={() => onClose(null)}
    >
      <RowGroup>
        {tasks.map(({ id, title: taskTitle, dueAt }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={taskTitle}
            detail={formatter.formatDateTime(dueAt)}
            isChecked={taskIds.includes(id)}
            onPress={() =>
              setTaskIds(
                taskIds.includes(id)
                  ? taskIds.filter(item => item !== id)
                  : [...taskIds, id]
              )
            }
          />
        ))}
      </RowGroup>
      <Button
        label="Tick off"
        isDisabled={taskIds.length === 0}
        onPress={() => onClose(taskIds)}
      />
      <Button label="Not now" variant="text" onPress={() => onClose(null)} />
    </Dialog>
  );
}
