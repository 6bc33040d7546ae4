// The codes of domain/fields.js, server/core and the API client.
export default {
	unknown: 'Something went wrong on our side. Please try again.',
	network: 'We cannot reach the server. Check your connection and try again.',
	timeout: 'The server did not answer in time. Please try again.',
	invalid: 'Check this entry.',
	required: 'This is required.',
	not_text: 'Enter this as text.',
	too_long: 'This is too long. Please shorten it.',
	invalid_id: 'Choose one from the list.',
	invalid_choice: 'Choose one from the list.',
	invalid_date: 'Enter a real date, year first, such as 1988-07-01.',
	invalid_mobile: 'Enter a mobile number such as 010-1234-5678.',
	invalid_email: 'Enter an e-mail address such as name@example.com.',
	invalid_time: 'Choose a time.',
	invalid_amount: 'Enter an amount in whole won, such as 500,000.',
	amount_too_large: 'This amount is too large.',
	not_found: 'We could not find this. It may have been deleted.',
};
