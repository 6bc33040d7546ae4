import { statesAhead } from '@insurance-claims/domain/claims/states';
import { useTranslation } from 'react-i18next';
import { Badge, Row, Steps, Text, Widget } from '@/components/ui';
import { CLAIM_STATE_TONES } from '@/constants/tones';
import { useShownWon } from '@/hooks/useShownWon';

const STEPS = statesAhead('submitted').length + 1;

// A claim that waits for documents is still at its review.
const stepOf = (state) => STEPS - statesAhead(state === 'docsRequested' ? 'reviewing' : state).length;

function ClaimChip({ id, claimNumber, incidentType, state, paidAmount }) {
	const { t } = useTranslation('home');
	const won = useShownWon();
	const tone = CLAIM_STATE_TONES[state];
	return (
		<Row
			href={`/claims/${id}`}
			title={t(`terms:incidentType.${incidentType}`)}
			subtitle={
				state === 'paid' ? t('claims.paid', { amount: won(paidAmount) }) : t('claims.number', { claimNumber })
			}
			trailing={<Badge label={t(`terms:claimState.${state}`)} tone={tone} />}
		>
			{statesAhead(state).length > 0 && (
				<Steps
					className="mb-1"
					current={stepOf(state)}
					total={STEPS}
					tone={tone}
					label={t('claims.step', { step: stepOf(state), total: STEPS })}
				/>
			)}
		</Row>
	);
}

export function ClaimsWidget({ items }) {
	const { t } = useTranslation('home');
	const link =
		items.length > 0
			? { label: t('claims.all'), href: '/claims' }
			: { label: t('claims.start'), href: '/claims/start' };
	return (
		<Widget title={t('claims.title')} link={link}>
			{items.map((claim) => (
				<ClaimChip key={claim.id} {...claim} />
			))}
			{items.length === 0 && (
				<Text tone="muted" className="py-1.5">
					{t('claims.none')}
				</Text>
			)}
		</Widget>
	);
}
