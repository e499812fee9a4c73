declare module 'virtual:towns' {
  const towns: [name: string, lon: number, lat: number][];
  export default towns;
}
