export function useDiaryConditionsSync(): void {}
