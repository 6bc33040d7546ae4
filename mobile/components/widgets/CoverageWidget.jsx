import { countEnough, standing } from '@insurance-claims/domain/coverage/categories';
import { useTranslation } from 'react-i18next';
import { Segments, Text, Widget } from '@/components/ui';
import { STANDING_TONES } from '@/constants/tones';

export const CONNECT_INSURERS_PATH = '/coverage?connect=1';

export function CoverageWidget({ consented, insurerCount, perCategory }) {
	const { t } = useTranslation('home');
	const enough = countEnough(perCategory);
	const gaps = perCategory.length - enough;
	const namesOf = (wanted) =>
		perCategory
			.filter((row) => standing(row) === wanted)
			.map(({ category }) => t(`terms:category.${category}`))
			.join(', ');
	const link = consented
		? { label: gaps > 0 ? t('coverage.seeGaps', { count: gaps }) : t('coverage.see'), href: '/coverage' }
		: { label: t('coverage.connect'), href: CONNECT_INSURERS_PATH };

	return (
		<Widget
			title={t('coverage.title')}
			aside={consented ? t('coverage.insurers', { count: insurerCount }) : t('coverage.oursOnly')}
			link={link}
			className="gap-0.5 pb-3 pt-4"
		>
			<Segments className="mb-2.5" tones={perCategory.map((row) => STANDING_TONES[standing(row)])} />
			<Text>{t('coverage.enough', { count: enough, total: perCategory.length })}</Text>
			{consented ? (
				['none', 'short'].filter(namesOf).map((kind) => (
					<Text key={kind} variant="label" tone="muted">
						<Text tone={STANDING_TONES[kind]}>{t(`coverage.${kind}`)}</Text> {namesOf(kind)}
					</Text>
				))
			) : (
				// Naming gaps would mislead: another insurer may well fill them.
				<Text variant="label" tone="muted">
					{t('coverage.othersNotCounted')}
				</Text>
			)}
		</Widget>
	);
}
