import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryPlaceholder, Sheet } from '../../components';
import { useEnabledEntryPoints } from '../../hooks/useEntryPoints';
import { CodeForm, type CodeFormHandle } from './CodeForm';
import { CodeFormFooter } from './CodeFormFooter';
import { CreatedCode } from './CreatedCode';
import { useCodeCreation } from './useCodeCreation';

interface CreateCodeSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function CreateCodeSheet({ isVisible, onClose }: CreateCodeSheetProps) {
  const { t } = useTranslation();
  const entryPointsQuery = useEnabledEntryPoints();
  const creation = useCodeCreation();
  const [hasTypedLabel, setHasTypedLabel] = useState(false);
  const formRef = useRef<CodeFormHandle>(null);
  const entryPoints = entryPointsQuery.data;
  const hasForm = !creation.data && Boolean(entryPoints?.length);

  function closeSheet() {
    onClose();
    setHasTypedLabel(false);
    creation.reset();
  }

  function renderContent() {
    if (creation.data) {
      return <CreatedCode createdCode={creation.data} onDone={closeSheet} />;
    }
    if (!entryPoints) {
      return <QueryPlaceholder query={entryPointsQuery} />;
    }
    if (entryPoints.length === 0) {
      return (
        <EmptyState
          icon="door-front"
          title={t('codes.noEntryPoints.title')}
          message={t('codes.noEntryPoints.message')}
        />
      );
    }
    return (
      <CodeForm
        ref={formRef}
        entryPoints={entryPoints}
        onLabelChange={label => setHasTypedLabel(label !== '')}
        onSubmit={creation.mutate}
      />
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t(creation.data ? 'codes.created.title' : 'codes.form.title')}
      footer={
        hasForm && (
          <CodeFormFooter
            isSubmitting={creation.isPending}
            submitError={creation.error}
            onSubmit={() => formRef.current?.submitForm()}
          />
        )
      }
      hasUnsavedInput={hasTypedLabel}
      // An accidental tap must not close the only view of the digits.
      isDismissible={!creation.isPending && !creation.data}
      onClose={closeSheet}
    >
      {renderContent()}
    </Sheet>
  );
}
