/** Adapts a place name to the middle of an English sentence: "Al-Awali" becomes "al-Awali". */
export function lowercaseArticle(name: string): string {
  return name.replace(/^(Al-|The )/, (article) => article.toLowerCase());
}
