import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';
import uniq from 'lodash/uniq';
import type {Move} from '../../domain/move/types';
import {cutMove, getSharedSpan} from '../../domain/package/cutMove';
import {
  MAX_ENTRY_COUNT,
  MAX_PACKAGE_BYTES,
  type PackageItems,
} from '../../domain/package/format';
import {assertWithinLimit} from '../../domain/package/packageError';
import {
  listCovers,
  listMedia,
  listWorkbookPictures,
  remapMedia,
} from '../../domain/package/references';
import type {FileService} from '../../services/files';
import {assertFreeSpace, getFileName, getMediaPath} from '../media';
import type {AppThunk} from '../store';
import {
  stageCover,
  stagePicture,
  stageVideo,
  type FileMove,
} from './stageMedia';

export interface StagedItems {
  /** Their media paths are the file names of `filePaths`. */
  items: PackageItems;
  filePaths: string[];
  omittedPictureCount: number;
}

/** Moves that play the same part of the same video share one cut. */
function groupMovesByCut(moves: readonly Move[]): FileMove[][] {
  const fileMoves = moves.filter((move): move is FileMove => !!move.videoPath);
  return Object.values(
    groupBy(fileMoves, move =>
      JSON.stringify([move.videoPath, getSharedSpan(move)]),
    ),
  );
}

async function estimateCutBytes(
  files: FileService,
  move: FileMove,
): Promise<number> {
  const {startMs, endMs} = getSharedSpan(move);
  const sizeBytes = (await files.getSizeBytes(move.videoPath)) ?? 0;
  return (sizeBytes * (endMs - startMs)) / (move.durationMs ?? Infinity);
}

function stageMoves(
  moves: readonly Move[],
  directory: string,
  reportProgress: (fraction: number) => void,
): AppThunk<Promise<Move[]>> {
  return async (dispatch, _getState, {services: {files}}) => {
    const groups = groupMovesByCut(moves);
    const totalBytes = sum(
      await Promise.all(groups.map(([move]) => estimateCutBytes(files, move))),
    );
    assertWithinLimit('estimated size', totalBytes, MAX_PACKAGE_BYTES);
    // The cuts and the zip exist at the same time.
    await assertFreeSpace(files, 2 * totalBytes);

    const cutMovesById = new Map<string, Move>();
    for (const [index, group] of groups.entries()) {
      const cut = await dispatch(
        stageVideo(group[0], directory, fraction =>
          reportProgress((index + fraction) / groups.length),
        ),
      );
      for (const move of group) {
        const moveWithCover = await dispatch(stageCover(move, directory));
        cutMovesById.set(move.id, {
          ...cutMove(moveWithCover, cut),
          videoPath: cut.path,
        });
      }
    }
    return moves.map(move => cutMovesById.get(move.id) ?? move);
  };
}

/** A set that uses a move's cover gets that cover's replacement too. */
function replaceMoves(items: PackageItems, cutMoves: Move[]): PackageItems {
  const sets = items.sets.map(set => {
    const moveIndex = items.moves.findIndex(
      ({coverPath}) => coverPath && coverPath === set.coverPath,
    );
    return moveIndex < 0
      ? set
      : {...set, coverPath: cutMoves[moveIndex].coverPath};
  });
  return {...items, sets, moves: cutMoves};
}

/** Writes shareable copies of the videos and pictures of `items` to `directory`. */
export function stageItems(
  items: PackageItems,
  directory: string,
  reportProgress: (fraction: number) => void,
): AppThunk<Promise<StagedItems>> {
  return async dispatch => {
    assertWithinLimit('media count', listMedia(items).length, MAX_ENTRY_COUNT);
    const moves = await dispatch(
      stageMoves(items.moves, directory, reportProgress),
    );
    const cutItems = replaceMoves(items, moves);

    const shareablePaths = new Map(
      compact([
        ...moves.map(move => move.videoPath),
        ...items.routines.map(routine => routine.musicPath),
      ]).map(path => [path, path]),
    );
    const picturePaths = uniq([
      ...listCovers(cutItems),
      ...listWorkbookPictures(cutItems).map(getMediaPath),
    ]);
    for (const path of picturePaths) {
      const stagedPath = await dispatch(stagePicture(path, directory));
      if (stagedPath) {
        shareablePaths.set(path, stagedPath);
      }
    }

    const entryNames = Array.from(
      shareablePaths,
      ([path, shareablePath]) => [path, getFileName(shareablePath)] as const,
    );
    return {
      items: remapMedia(
        cutItems,
        new Map(entryNames),
        new Map(entryNames.map(([path, name]) => [getFileName(path), name])),
      ),
      filePaths: Array.from(shareablePaths.values()),
      omittedPictureCount: picturePaths.filter(
        path => !shareablePaths.has(path),
      ).length,
    };
  };
}
