/** A write failed for want of space, even with the reserve given up. */
export class StorageFull extends Error {
  override name = "StorageFull";
}
