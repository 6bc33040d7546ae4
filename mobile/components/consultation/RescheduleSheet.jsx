import { rescheduleSchema } from '@insurance-claims/domain/consultation/schemas';
import { useWatch } from 'react-hook-form';
import { useReschedule, useSlots } from '@/api/consultations';
import { QueryView, Text, toast } from '@/components/ui';
import { ChoiceField, FormSheet, useZodForm } from '@/components/ui/forms';
import { NearestSlots, SlotCalendar } from './SlotPicker';
import { useConsultationWords } from './wording';

export function RescheduleSheet({ request, onClose }) {
	const { t, slotText, channelOptions } = useConsultationWords();
	const slots = useSlots();
	const reschedule = useReschedule(request.id);
	const form = useZodForm(rescheduleSchema, { preferredAt: request.preferredAt, channel: request.channel });
	const preferredAt = useWatch({ control: form.control, name: 'preferredAt' });
	const setTime = (startsAt) => form.setValue('preferredAt', startsAt);
	const isMoved = preferredAt !== request.preferredAt;

	async function save(values) {
		await reschedule.mutateAsync(values);
		toast.success(t(isMoved ? 'change.moved' : 'common:saved'));
	}

	return (
		<FormSheet
			title={t('change.title')}
			submitLabel={isMoved ? t('change.moveTo', { when: slotText(preferredAt) }) : undefined}
			form={form}
			dirty={false}
			onSubmit={save}
			onClose={onClose}
		>
			<Text tone="muted">{t('change.current', { when: slotText(request.preferredAt) })}</Text>
			<ChoiceField form={form} name="channel" label={t('booking.channel')} options={channelOptions} />
			<NearestSlots slots={reschedule.error?.details?.nearest ?? []} value={preferredAt} onChange={setTime} />
			<QueryView query={slots} empty={{ title: t('slots.noneTitle'), message: t('change.keeps') }}>
				{(free) => <SlotCalendar slots={free} value={preferredAt} onChange={setTime} />}
			</QueryView>
		</FormSheet>
	);
}
