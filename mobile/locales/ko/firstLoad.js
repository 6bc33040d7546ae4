import common from './common';
import errors from './errors';
import home from './home';
import notifications from './notifications';
import terms from './terms';

export default { common: { ...common, errors }, terms, home, notifications };
