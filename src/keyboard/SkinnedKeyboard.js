import { ErrorBoundary } from 'react-error-boundary';
import { services } from '../services';
import { STANDARD } from '../skins/catalogue';
import { KeyboardContext } from './contexts';
import { PlainKeys } from './keys/PlainKeys';
import { SkinnedKeys } from './keys/SkinnedKeys';
import { Surface } from './Surface';

const SKIN_FAILED = 'This skin couldn’t be drawn, so a plain keyboard stands in for it.';

/** A surface that types whatever fails to draw: a broken skin gives way to Standard, and broken Skia to views. */
export function SkinnedKeyboard({ keyboard, skin, ...props }) {
  const standard = (
    <ErrorBoundary fallback={<Surface {...props} skin={STANDARD} Keys={PlainKeys} />}>
      <Surface {...props} skin={STANDARD} Keys={SkinnedKeys} />
    </ErrorBoundary>
  );

  return (
    <KeyboardContext value={keyboard}>
      <ErrorBoundary
        resetKeys={[skin]}
        fallback={standard}
        onError={() => services.notices.post(SKIN_FAILED)}
      >
        <Surface {...props} skin={skin} Keys={SkinnedKeys} />
      </ErrorBoundary>
    </KeyboardContext>
  );
}
