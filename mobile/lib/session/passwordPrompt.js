import { session } from './state';

let answer = null;

/** Opens the prompt, or joins the open one. Gives true once the password is confirmed, false if it is closed. */
export function askForPassword() {
	answer ??= new Promise((resolve) => {
		session.update({
			answerPasswordPrompt(confirmed) {
				answer = null;
				session.update({ answerPasswordPrompt: null });
				resolve(confirmed);
			},
		});
	});
	return answer;
}
