import { toast } from '@/components/ui';

/** Hands a certificate to `viewPdf` or `shareFile`, and says so if that fails. */
export const openCertificate = (open, { fileUrl, type, year }, t) =>
	open({ path: fileUrl, name: `${[t(`type.${type}`), year].filter(Boolean).join(' ')}.pdf` }).catch((error) =>
		toast.error(error),
	);
