import { changeBlock } from '@insurance-claims/domain/premiums/rules';
import { DEBIT_DAYS, RECURRING_CYCLES } from '@insurance-claims/domain/premiums/schedule';
import { paymentChangeSchema } from '@insurance-claims/domain/premiums/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useChangePayment, usePaymentQuote } from '@/api/contracts';
import { Fact, QueryView, Screen, Skeleton, Text, Widget, goBack, toast } from '@/components/ui';
import { ChoiceField, SubmitButton, useSubmit, useZodForm } from '@/components/ui/forms';
import { useFormat } from '@/hooks/useFormat';
import { debitLabel } from './accountLabel';
import { BankAccountField } from './BankAccountField';
import { ContractScope } from './ContractScope';
import { BlockNotice } from './ContractStatus';

function Quote({ contract, quote }) {
	const { t } = useTranslation('contracts');
	const format = useFormat();
	const describe = ({ cycle, premium }) => `${t(`terms:cycle.${cycle}`)} ${format.won(premium)}`;
	return (
		<Widget title={t('change.quote')}>
			<Fact label={t('change.now')} value={describe(contract)} />
			<Fact strong label={t('change.newPremium')} value={describe(quote)} />
			<Fact label={t('change.starts')} value={format.fullDate(quote.firstDueDate)} />
			{quote.firstAmount !== quote.premium && (
				<Fact label={t('change.remainder')} value={format.won(quote.firstAmount)} />
			)}
			<Text variant="label" tone="muted" className="py-2">
				{t('change.billedStay')}
			</Text>
		</Widget>
	);
}

function ChangeForm({ contract, chooser }) {
	const { t } = useTranslation('contracts');
	const { language } = useFormat();
	const current = {
		cycle: contract.cycle,
		debitDay: contract.debitDay,
		bankAccountId: contract.debitAccountId ?? undefined,
	};
	const form = useZodForm(paymentChangeSchema, current);
	const chosen = useWatch({ control: form.control });
	const quote = usePaymentQuote(contract.id, { cycle: chosen.cycle, debitDay: chosen.debitDay });
	const change = useChangePayment(contract.id);
	const submission = useSubmit(form, async (values) => {
		const { premium, startMonth } = quote.data;
		const { firstDueDate } = await change.mutateAsync({ ...values, premium, startMonth });
		toast.success(t('change.done', { date: firstDueDate }));
		goBack();
	});
	const isSame = Object.keys(current).every((name) => chosen[name] === current[name]);
	const wait = isSame ? t('change.pickOne') : !quote.data && t('change.awaitQuote');
	const elsewhere = !contract.debitAccountId && debitLabel(contract, language);

	return (
		<Screen
			title={t('change.title')}
			footer={<SubmitButton submission={submission} label={t('change.submit')} disabledReason={wait} />}
		>
			{chooser}
			<BankAccountField
				form={form}
				label={t('debitAccount')}
				hint={elsewhere && t('change.elsewhere', { account: elsewhere })}
			/>
			<ChoiceField
				form={form}
				name="debitDay"
				label={t('debitDay')}
				options={DEBIT_DAYS.map((day) => ({ value: day, label: t('dayOfMonth', { day }) }))}
			/>
			<ChoiceField
				form={form}
				name="cycle"
				label={t('change.cycle')}
				options={RECURRING_CYCLES.map((cycle) => ({ value: cycle, label: t(`terms:cycle.${cycle}`) }))}
			/>
			{!isSame && (
				<QueryView query={quote} skeleton={<Skeleton cards={1} />}>
					{(data) => <Quote contract={contract} quote={data} />}
				</QueryView>
			)}
		</Screen>
	);
}

export function PaymentChangeScreen() {
	const { t } = useTranslation('contracts');
	return (
		<ContractScope
			title={t('change.title')}
			applies={({ nextBillMonth, status }) => nextBillMonth && status !== 'terminated'}
			none={t('change.none')}
		>
			{(contract, chooser) =>
				changeBlock(contract) ? (
					<Screen title={t('change.title')}>
						{chooser}
						<BlockNotice code={changeBlock(contract)} />
					</Screen>
				) : (
					<ChangeForm contract={contract} chooser={chooser} />
				)
			}
		</ContractScope>
	);
}
