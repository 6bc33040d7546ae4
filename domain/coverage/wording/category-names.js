// Apart from the rest of the wording, because Home's first load needs only these.
export const CATEGORY_NAMES = {
	en: {
		death: 'Death',
		cancer: 'Cancer',
		hospital: 'Hospitalisation',
		surgery: 'Surgery',
		disability: 'Disability',
		medical: 'Medical expense',
		other: 'Other',
	},
	ko: {
		death: '사망',
		cancer: '암',
		hospital: '입원',
		surgery: '수술',
		disability: '후유장해',
		medical: '실손의료비',
		other: '기타',
	},
};
