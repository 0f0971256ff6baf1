import { useReportMutation } from '@/hooks/moderation/useReportMutation';
import { REPORT_PRESETS } from '@/services/moderation/reasons';

import { ReasonSheet } from './ReasonSheet';

interface ReportSheetProps {
  memoryId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ memoryId, isVisible, onClose }: ReportSheetProps) {
  const report = useReportMutation(memoryId);
  return (
    <ReasonSheet
      isVisible={isVisible}
      title="Report this memory"
      message="A moderator will look at it. Your report is anonymous, and you need no account."
      presets={REPORT_PRESETS}
      submitLabel="Send report"
      isBusy={report.isPending}
      error={report.error}
      onSubmit={(reason) => report.mutate(reason, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
