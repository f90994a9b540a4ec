import type { Target } from '../../../core/content/contentSchema';
import { useLocalization } from '../../i18n/LocalizationProvider';
import { useAppSelector } from '../../store/hooks';
import { selectRecordResolver } from '../../store/selectors';

export function useTargetName(target: Target | null): string | null {
  const { t, selectText } = useLocalization();
  const resolveRecords = useAppSelector(selectRecordResolver);
  if (!target) return null;
  const [record] = resolveRecords([target]);
  if (!record) return t('feedback.removedRecord');
  return record.target_type === 'event'
    ? selectText(record.event.title_en, record.event.title_ar)
    : selectText(record.mosque.name_en, record.mosque.name_ar);
}
