import { MAX_QUESTION_LENGTH, suggestedTopicIds } from '@insurance-claims/domain/consultation/requests';
import { consultRequestSchema } from '@insurance-claims/domain/consultation/schemas';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useBook } from '@/api/consultations';
import { Banner, ChipGroup, Screen, Text } from '@/components/ui';
import { Field, SubmitButton, TextField, useSubmit, useZodForm } from '@/components/ui/forms';
import { useFormDraft } from '@/hooks/useFormDraft';
import { ReviewSheet } from './ReviewSheet';
import { SlotPicker } from './SlotPicker';
import { TopicPicker } from './TopicPicker';
import { useConsultationWords } from './wording';

const questionSchema = consultRequestSchema.pick({ question: true });

export function BookingForm({ report, findingId, slots, profile, onSending }) {
	const { t, format, channelOptions } = useConsultationWords();
	const findings = report?.findings ?? [];
	const [preferredAt, setPreferredAt] = useState(slots[0].startsAt);
	const [channel, setChannel] = useState('call');
	const [topics, setTopics] = useState(() => suggestedTopicIds(findings, findingId));
	// Only the question outlives a restart: a kept time would go stale, and kept topics would outlive their report.
	const form = useZodForm(questionSchema, { question: '' });
	const draft = useFormDraft('consultation/question', form);
	const [reviewed, setReviewed] = useState(null);
	const review = useSubmit(form, setReviewed);
	const book = useBook();
	const request = { channel, preferredAt, topics, ...reviewed };

	function send(attachReport) {
		onSending(true);
		book.mutate(
			{ ...request, diagnosisId: report?.id, attachReport },
			{
				onError: () => onSending(false),
				onSuccess({ id }) {
					draft.clear();
					setReviewed(null);
					router.replace(`/consultations/${id}`);
				},
			},
		);
	}

	function closeReview() {
		book.reset();
		onSending(false);
		setReviewed(null);
	}

	return (
		<Screen
			title={t('talk')}
			className="gap-5"
			footer={<SubmitButton submission={review} label={t('booking.review')} />}
		>
			{report ? (
				<Text tone="muted">
					{t('booking.fromReport', { name: report.personName, date: format.date(report.createdAt) })}
				</Text>
			) : (
				<Banner
					icon={ShieldCheck}
					title={t('booking.noReportTitle')}
					message={t('booking.noReportMessage')}
					href="/coverage"
				/>
			)}
			<SlotPicker slots={slots} value={preferredAt} onChange={setPreferredAt} />
			<Field label={t('booking.channel')} hint={t(`booking.channelHint.${channel}`)}>
				<ChipGroup
					label={t('booking.channel')}
					options={channelOptions}
					value={channel}
					onChange={setChannel}
				/>
			</Field>
			<TopicPicker findings={findings} value={topics} onChange={setTopics} />
			<TextField
				multiline
				optional
				form={form}
				name="question"
				label={t('booking.question')}
				placeholder={t('booking.questionExample')}
				hint={t('booking.questionHint', { max: format.number(MAX_QUESTION_LENGTH) })}
			/>
			{reviewed && (
				<ReviewSheet
					request={request}
					report={report}
					profile={profile}
					booking={book}
					onTime={setPreferredAt}
					onSend={send}
					onClose={closeReview}
				/>
			)}
		</Screen>
	);
}
