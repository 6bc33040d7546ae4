import { formatTable, koreanTime } from '../output.js';

export const NEXT_STEPS = {
	accept: 'accept, ask or decline',
	readAnswer: 'read the answer',
	release: 'tell the hospital, then release',
};

const joined = (...parts) => parts.filter(Boolean).join(', ');

const ANSWER_TEXT = {
	choice: (label) => label.en,
	dates: (dates) => dates.join(', '),
	place: ({ region, hospital }) =>
		hospital ? joined(hospital.name, hospital.address, hospital.phone) : `anywhere in ${region}`,
};

const describeAppointment = ({ startsAt, place, phone, instructions }) =>
	joined(koreanTime(startsAt), place, phone, instructions);

export function describeApplication(application) {
	const { customer, person, appointment } = application;
	const rows = [
		['ID', application.id],
		['Service', application.service.title.en],
		['State', application.state],
		['Next', NEXT_STEPS[application.next]],
		['Customer', joined(customer.name, customer.mobile)],
		['For', joined(person.name, person.relation, person.sex, `born ${person.birthDate}`)],
		['Details', application.erased && 'erased, as the consent was withdrawn'],
		...application.lines.map(({ type, label, value }) => [label.en, ANSWER_TEXT[type]?.(value) ?? value]),
		['Note', application.note],
		['Appointment', appointment && describeAppointment(appointment)],
		...application.toRelease.map((givenUp) => ['Given up', describeAppointment(givenUp)]),
		['Closing note', application.closingNote],
		...application.timeline.map(({ at, event, text }) => [
			koreanTime(at),
			text ? `${event}: ${text}` : event,
		]),
	];
	return formatTable(rows.filter(([, value]) => value));
}
