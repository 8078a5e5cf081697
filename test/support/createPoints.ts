/** Returns `count` distinct points on the lake, oldest first. */
export function createPoints(count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => {
    const createdAt = new Date(Date.UTC(2026, 5, 1) + index * 60_000).toISOString();
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      name: `Point ${index}`,
      note: `Note ${index}`,
      category: 'other',
      lat: 46.97 + (index % 100) * 0.0001,
      lon: 8.48 + Math.floor(index / 100) * 0.0005,
      createdAt,
      updatedAt: createdAt,
      ...overrides,
    };
  });
}
