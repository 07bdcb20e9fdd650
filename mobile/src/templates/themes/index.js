import botanical from './botanical';
import classic from './classic';
import keepsake from './keepsake';
import magazine from './magazine';
import noir from './noir';
import party from './party';

export default [classic, keepsake, magazine, party, botanical, noir];
