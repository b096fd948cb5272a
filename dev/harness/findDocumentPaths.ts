import { getFirestore } from 'firebase-admin/firestore';

/** Searches every collection for `uid`, so that one which deletion does not know about is found too. */
export async function findDocumentPaths(uid: string): Promise<string[]> {
  const firestore = getFirestore();
  const collections = [
    ...(await firestore.listCollections()),
    ...(await firestore.doc(`users/${uid}`).listCollections()),
  ];
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs)
    .filter((document) => JSON.stringify([document.ref.path, document.data()]).includes(uid))
    .map((document) => document.ref.path);
}
