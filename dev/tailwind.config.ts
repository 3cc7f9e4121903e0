import product from '../tailwind.config';

export default { ...product, content: { relative: true, files: ['../components/**/*.tsx', './**/*.tsx'] } };
