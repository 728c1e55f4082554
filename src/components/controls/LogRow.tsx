import { useTranslation } from 'react-i18next';
import { findCommand } from '../../commands/catalogue';
import { useFormat } from '../../hooks/useFormat';
import { useWording } from '../../hooks/useWording';
import type { CommandLogEntry } from '../../types/commandLog';
import { Badge, StatusRow } from '../common';

const TONES = { pending: 'warning', ok: 'success', failed: 'danger' } as const;

const LogRow = ({ entry }: { entry: CommandLogEntry }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const { params, route, sentAt, result, reason } = entry;
  // A backup may bring a command that this version does not have.
  const command = findCommand(entry.command);
  const detail = command && wording.detail(command, params);
  const way = t(`controls.log.routes.${route ?? 'none'}`);

  return (
    <StatusRow
      icon={command?.icon ?? 'terminal'}
      label={command ? wording.label(command) : entry.command}
      value={[detail, reason].filter(Boolean).join('\n')}
      note={`${format.dateTime(sentAt)} · ${way}`}
      trailing={
        <Badge
          label={t(`controls.log.results.${result}`)}
          tone={TONES[result]}
        />
      }
    />
  );
};

export default LogRow;
