import { useTranslation } from 'react-i18next';
import { ErrorBoundary, Text, Widget } from '@/components/ui';
import { ClaimsWidget } from './ClaimsWidget';
import { ContractsWidget } from './ContractsWidget';
import { CoverageWidget } from './CoverageWidget';
import { HealthBanner } from './HealthBanner';
import { PremiumsWidget } from './PremiumsWidget';

const BY_AREA = {
	coverage: CoverageWidget,
	contracts: ContractsWidget,
	claims: ClaimsWidget,
	premiums: PremiumsWidget,
	health: HealthBanner,
};

function Failed({ title, onRetry }) {
	const { t } = useTranslation('home');
	return (
		<Widget title={title} link={{ label: t('common:retry'), onPress: () => onRetry() }} className="py-3">
			<Text tone="muted">{t('widgetFailed')}</Text>
		</Widget>
	);
}

/** Keeps a widget that cannot be drawn from taking the others down. */
export function Guarded({ title, onRetry, children }) {
	return (
		<ErrorBoundary fallback={(redraw) => <Failed title={title} onRetry={() => onRetry().then(redraw)} />}>
			{children}
		</ErrorBoundary>
	);
}

/** One area's widget. `data` is missing when the server could not read that area. */
export function AreaWidget({ name, data, onRetry }) {
	const { t } = useTranslation('home');
	const Content = BY_AREA[name];
	const frame = { title: t(`${name}.title`), onRetry };
	if (!data) return <Failed {...frame} />;
	return (
		<Guarded {...frame}>
			<Content {...data} />
		</Guarded>
	);
}
