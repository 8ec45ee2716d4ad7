/**
 * The one gate for privacy.
 * read: the field's text may be read. learn: typed words may be stored. capture: copies may be stored.
 * personal: learned words, clips and snippets may be shown. popups: pressed keys may be shown enlarged.
 */
export function privacyOf({ secret, incognito, suggests, variant }, { locked }) {
  return {
    read: !secret && variant !== 'terminal',
    learn: suggests && !incognito && !locked,
    capture: !secret && !incognito,
    personal: !locked,
    popups: !secret,
  };
}
