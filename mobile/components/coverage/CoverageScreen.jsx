import { namedBenefits } from '@insurance-claims/domain/coverage/counting';
import { describeAssumptions } from '@insurance-claims/domain/coverage/wording';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import FileClock from 'lucide-react-native/icons/file-clock';
import Files from 'lucide-react-native/icons/files';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { useDiagnose } from '@/api/diagnoses';
import { Banner, Button, IconButton, QueryView, Row, Screen, Skeleton, toast, Widget } from '@/components/ui';
import { ConsentInvitation } from './Consent';
import { CoverageBars } from './CoverageBars';
import { ExpertButton } from './ExpertButton';
import { Findings } from './Findings';
import { InsurerProgress, RefreshButton } from './Insurers';
import { UnknownNames } from './InsuredNames';
import { PersonChips } from './PersonChips';
import { TargetsSheet } from './TargetsSheet';
import { pathFor, useLiveDiagnosis } from './useLiveDiagnosis';
import { useWords } from './useWords';
import { SmallPrint, Verdict } from './Verdict';

// The bars and the notices around them already show these.
const SHOWN_ELSEWHERE = ['gap', 'unassigned', 'staleInsurer'];
const FIRST_FINDINGS = 3;

function LiveFindings({ report, person }) {
	const { t } = useWords();
	const [all, setAll] = useState(false);
	const first = report.findings
		.filter(({ kind }) => !SHOWN_ELSEWHERE.includes(kind))
		.slice(0, FIRST_FINDINGS);
	const showsAll = all || first.length === 0 || first.length === report.findings.length;

	function nextStep({ kind, category }) {
		if (category) return { label: t('findings.seeWorking'), href: pathFor(category, person) };
		if (kind === 'unassigned') return { label: t('family.title'), href: '/family' };
		return { label: t('findings.seePolicies'), href: '/coverage/policies' };
	}

	return (
		<Findings
			report={report}
			findings={showsAll ? report.findings : first}
			nextStep={nextStep}
			link={
				showsAll
					? undefined
					: { label: t('findings.all', { count: report.findings.length }), onPress: () => setAll(true) }
			}
		/>
	);
}

function DiagnoseButton({ person }) {
	const { t } = useWords();
	const diagnose = useDiagnose();
	const outcome = {
		onSuccess: ({ id }) => router.push(`/reports/${id}`),
		onError: (error) => toast.error(error),
	};
	return (
		<Button
			label={t('diagnose')}
			needsServer
			loading={diagnose.isPending}
			onPress={() => diagnose.mutate(person.id, outcome)}
		/>
	);
}

function Explore({ report, person }) {
	const { t, words } = useWords();
	const named = namedBenefits(report.lines).map((line) => `${line.name} ${words.won(line.amount)}`);
	return (
		<Widget>
			<Row
				icon={Calculator}
				title={t('estimate.title')}
				subtitle={t('estimate.about')}
				href={pathFor('estimate', person)}
			/>
			<Row
				icon={Files}
				title={t('policies.title')}
				subtitle={t('policies.about')}
				href="/coverage/policies"
			/>
			<Row
				icon={HeartPulse}
				title={t('other.title')}
				subtitle={named.slice(0, 2).join(' · ')}
				href={pathFor('other', person)}
			/>
		</Widget>
	);
}

function Overview({ live }) {
	const { t, language, format } = useWords();
	const [targetsOpen, setTargetsOpen] = useState(false);
	const { household, person, report } = live;
	const openTargets = () => setTargetsOpen(true);
	const isUntouched = report.person.isAdult && report.person.assumed.length === 3;
	return (
		<>
			<View className="flex-row items-start gap-2">
				<PersonChips live={live} className="shrink" />
				<IconButton icon={Users} tone="link" label={t('family.title')} href="/family" />
			</View>
			<Verdict report={report} />
			{household.consented ? <InsurerProgress household={household} /> : <ConsentInvitation />}
			{person.relation !== 'self' && <UnknownNames household={household} />}
			<Widget
				title={t('ifIll')}
				aside={t('barsKey', { day: format.relativeDay(report.asOf) })}
				link={{ label: t('targets.how'), onPress: openTargets }}
			>
				<CoverageBars
					perCategory={report.perCategory}
					actionFor={(category) => ({ href: pathFor(category, person) })}
				/>
			</Widget>
			<DiagnoseButton person={person} />
			{isUntouched && (
				<Banner
					icon={SlidersHorizontal}
					title={t('targets.invite')}
					message={describeAssumptions(report.person, language)}
					onPress={openTargets}
				/>
			)}
			{person.relation === 'self' && <UnknownNames household={household} />}
			<LiveFindings key={person.id} report={report} person={person} />
			<Explore report={report} person={person} />
			<ExpertButton report={report} variant="secondary" />
			<SmallPrint report={report} />
			{targetsOpen && <TargetsSheet live={live} onClose={() => setTargetsOpen(false)} />}
		</>
	);
}

export function CoverageScreen() {
	const { t } = useWords();
	const { query, live } = useLiveDiagnosis();
	const actions = (
		<>
			{live?.household.consented && <RefreshButton household={live.household} />}
			<IconButton icon={FileClock} label={t('reports.title')} href="/reports" />
		</>
	);
	return (
		<Screen title={t('title')} back={false} actions={actions} onRefresh={query.refetch}>
			<QueryView query={query} skeleton={<Skeleton rows={6} />}>
				{() => <Overview live={live} />}
			</QueryView>
		</Screen>
	);
}
