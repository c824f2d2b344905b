export function download(uri: string, name: string): 'downloaded' {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'downloaded';
}
