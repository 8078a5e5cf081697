export default function ArticleScreen() {
  return null;
}
