export default function ChatOutbox() {
	return null;
}
