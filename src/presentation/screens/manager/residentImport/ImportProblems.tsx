import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportProblem } from '../../../../domain/api';
import { Banner, getRowPosition, ListRow } from '../../../components';
import { SPACING } from '../../../constants';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface ImportProblemsProps {
  fileName: string;
  problems: ImportProblem[];
}

export function ImportProblems({ fileName, problems }: ImportProblemsProps) {
  const { t } = useTranslation();
  const title = t('manager.import.problemCount', {
    count: problems.length,
    fileName,
  });
  useAnnouncement(title);

  return (
    <FlashList
      data={problems}
      ListHeaderComponent={
        <Banner
          tone="error"
          icon="error"
          title={title}
          message={t('manager.import.problemHint')}
          style={styles.banner}
        />
      }
      renderItem={({ item: { rowNumber, kind, value }, index }) => (
        <ListRow
          icon="priority-high"
          iconTone="error"
          title={t('manager.import.row', { rowNumber })}
          subtitle={t(`manager.import.problems.${kind}`, { value })}
          position={getRowPosition(index, problems.length)}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  banner: { marginBottom: SPACING.md },
});
