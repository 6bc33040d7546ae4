export default function PushListener() {
	return null;
}
