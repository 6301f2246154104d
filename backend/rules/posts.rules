function postAt(id) {
  return /databases/$(database)/documents/posts/$(id);
}

function maySeeWriting(writing) {
  return writing.status == 'visible' || ownerMayRead(writing.authorId) || isModerator();
}

function isNewWriting(writing, id) {
  return ownerMayWrite(writing.authorId)
    && isId(id)
    && writing.id == id
    && writing.status == 'visible'
    && writing.hiddenReason == null
    && writing.createdAt == request.time;
}

match /posts/{postId} {
  function areTags(tags) {
    return tags.size() <= 5
      && tags.concat(['']).join('\n').matches('((fund/[0-9]{6}|manager/[^/\\n]{1,200})/.{1,60}\\n)*')
      && tags.join('').matches('.*');
  }

  function areImagePaths(paths) {
    let at = 'posts/' + postId + '/images/';
    let all = [at + '0', at + '1', at + '2', at + '3', at + '4', at + '5', at + '6', at + '7', at + '8'];
    return paths == [] || (paths.size() <= 9 && paths == all[0:paths.size()]);
  }

  function isNewPost(post) {
    return hasExactly(post, [
        'id', 'circleId', 'circleName', 'authorId', 'title', 'text', 'imageUrls', 'tags', 'likeCount', 'replyCount',
        'pinned', 'status', 'hiddenReason', 'createdAt', 'hotAt', 'listedIn', 'evidence'
      ])
      && isNewWriting(post, postId)
      && characterCount(post.title) <= 60
      && characterCount(post.text) <= 2000
      && (post.text.trim() != '' || post.imageUrls != [])
      && areImagePaths(post.imageUrls)
      && areTags(post.tags)
      && (post.evidence == null || isEvidence(post.evidence))
      && [post.likeCount, post.replyCount, post.pinned, post.hotAt] == [0, 0, false, request.time]
      && post.listedIn == [post.circleId]
      && post.circleName is string
      && post.circleName == openCircleName(post.circleId)
      && isClean(post.tags.concat([post.title, post.text]).join(' | '));
  }

  // The post itself never changes, and nor does an earlier correction.
  function addsCorrection(before, after) {
    let earlier = before.get('corrections', {});
    let key = string(earlier.size());
    let correction = after.corrections[key];
    return after.diff(before).affectedKeys().hasOnly(['corrections'])
      && after.corrections.diff(earlier).affectedKeys().hasOnly([key])
      && earlier.size() < 3
      && hasExactly(correction, ['text', 'at'])
      && correction.at == request.time
      && isName(correction.text, 300)
      && isClean(correction.text);
  }

  // A retry first asks whether its post is there, so a missing one may be read.
  allow get: if resource == null || maySeeWriting(resource.data);
  allow list: if request.query.limit <= 20 && maySeeWriting(resource.data);
  allow create: if isNewPost(request.resource.data) && spendsQuota('posts', 'posts/' + postId);
  allow update: if ownerMayWrite(resource.data.authorId)
    && resource.data.status == 'visible'
    && addsCorrection(resource.data, request.resource.data);

  match /images/{name} {
    function hasThumbnailAt(jpegs, place) {
      return place >= jpegs.size() || isThumbnail(jpegs[place]);
    }

    function areThumbnails(jpegs) {
      return hasThumbnailAt(jpegs, 0) && hasThumbnailAt(jpegs, 1) && hasThumbnailAt(jpegs, 2)
        && hasThumbnailAt(jpegs, 3) && hasThumbnailAt(jpegs, 4) && hasThumbnailAt(jpegs, 5)
        && hasThumbnailAt(jpegs, 6) && hasThumbnailAt(jpegs, 7) && hasThumbnailAt(jpegs, 8);
    }

    // Only in the post's own commit. With one look-up each, a post of nine makes 19 of the 20 allowed.
    function belongsTo(post, image) {
      return isOwner(post.authorId)
        && post.createdAt == request.time
        && (name == 'thumbnails'
          ? hasExactly(image, ['jpegs']) && image.jpegs.size() == post.imageUrls.size() && areThumbnails(image.jpegs)
          : hasExactly(image, ['jpeg']) && ('posts/' + postId + '/images/' + name) in post.imageUrls && isPhoto(image.jpeg, 400000));
    }

    allow get: if maySeeWriting(get(postAt(postId)).data);
    allow create: if belongsTo(getAfter(postAt(postId)).data, request.resource.data);
  }

  match /replies/{id} {
    // A reply that 0.2.1 stored has no threadAt until the server has upgraded it.
    function joinsThread(reply) {
      let parent = get(/databases/$(database)/documents/posts/$(postId)/replies/$(reply.parentId)).data;
      return parent.status == 'visible' && reply.threadAt == parent.get('threadAt', parent.createdAt);
    }

    function isNewReply(reply) {
      return hasExactly(reply, [
          'id', 'postId', 'authorId', 'text', 'status', 'hiddenReason', 'createdAt', 'parentId', 'threadAt'
        ])
        && (reply.parentId == null ? reply.threadAt == request.time : isId(reply.parentId) && joinsThread(reply))
        && isNewWriting(reply, id)
        && reply.postId == postId
        && reply.text.trim() != ''
        && characterCount(reply.text) <= 500
        && isClean(reply.text)
        && get(postAt(postId)).data.status == 'visible';
    }

    function maySeeReply() {
      return maySeeWriting(get(postAt(postId)).data) && maySeeWriting(resource.data);
    }

    allow get: if resource == null || maySeeReply();
    allow list: if request.query.limit <= 20 && maySeeReply();
    allow create: if isNewReply(request.resource.data) && spendsQuota('replies', 'posts/' + postId + '/replies/' + id);
    allow delete: if resource == null ? mayWrite() : ownerMayWrite(resource.data.authorId);
  }
}

match /portfolioEvents/{id} {
  allow list: if request.query.limit <= 20;
}

match /users/{uid}/lists/saved {
  allow get: if ownerMayRead(uid);
  allow create, update: if ownerMayWrite(uid) && isIdList('postIds', 500);
}

match /users/{uid}/replyLikes/{id} {
  function isReplyLike(like) {
    return hasExactly(like, ['postId', 'replyId', 'at'])
      && id == like.postId + '~' + like.replyId
      && like.at == request.time
      && get(postAt(like.postId)).data.status == 'visible'
      && get(/databases/$(database)/documents/posts/$(like.postId)/replies/$(like.replyId)).data.status == 'visible';
  }

  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
  allow create, update: if ownerMayWrite(uid)
    && isReplyLike(request.resource.data)
    && spendsQuota('likes', 'users/' + uid + '/replyLikes/' + id);
  allow delete: if ownerMayWrite(uid);
}

match /users/{uid}/likes/{postId} {
  allow list: if ownerMayRead(uid) && request.query.limit <= 20;
  allow create, update: if ownerMayWrite(uid)
    && request.resource.data == { 'postId': postId, 'at': request.time }
    && get(postAt(postId)).data.status == 'visible'
    && spendsQuota('likes', 'users/' + uid + '/likes/' + postId);
  allow delete: if ownerMayWrite(uid);
}
