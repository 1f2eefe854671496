import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type {
  AccessLogEntry,
  UnlockMethod,
  UnlockResult,
} from '../../../../domain/api';
import { ListRow, type RowPosition, Chip } from '../../../components';
import type { IconName, Tone } from '../../../constants';
import { useDateFormatter } from '../../../hooks/useDateFormatter';

const METHOD_ICONS: Record<UnlockMethod, IconName> = {
  app: 'smartphone',
  call: 'videocam',
  code: 'pin',
};
const RESULT_TONES: Record<UnlockResult, Tone> = {
  success: 'success',
  denied: 'error',
  failed: 'warning',
};

const joinParts = (parts: (string | false | null)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

function describeActor(
  t: TFunction,
  { actorName, codeCategory, method, reason, unitLabel }: AccessLogEntry,
): string {
  const name = actorName ?? t('manager.accessLog.unnamedActor');
  if (method !== 'code') {
    return joinParts([name, unitLabel]);
  }
  if (codeCategory) {
    return t(`manager.accessLog.codeFor.${codeCategory}`, {
      host: unitLabel ?? name,
    });
  }
  return t(`manager.accessLog.reason.${reason ?? 'code_unknown'}`);
}

function describeNotes(t: TFunction, entry: AccessLogEntry): string {
  // An entry that matched no code has its reason as the title.
  const reason =
    entry.method === 'code' && !entry.codeCategory ? null : entry.reason;
  return joinParts([
    reason && t(`manager.accessLog.reason.${reason}`),
    entry.wasOffline && t('manager.accessLog.wasOffline'),
  ]);
}

interface AccessLogRowProps {
  entry: AccessLogEntry;
  position: RowPosition;
}

export function AccessLogRow({ entry, position }: AccessLogRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const tone = RESULT_TONES[entry.result];
  const details = joinParts([
    formatTime(entry.at),
    entry.entryPointName,
    t(`manager.accessLog.method.${entry.method}`),
  ]);

  return (
    <ListRow
      icon={METHOD_ICONS[entry.method]}
      iconTone={entry.result === 'success' ? 'primary' : tone}
      title={describeActor(t, entry)}
      subtitle={joinParts([details, describeNotes(t, entry)], '\n')}
      trailing={
        <Chip
          label={t(`manager.accessLog.result.${entry.result}`)}
          tone={tone}
        />
      }
      position={position}
    />
  );
}
