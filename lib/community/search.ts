import { bindQuery } from '@/core/common/documents/queryShape';
import type { Post } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import type { Course } from '@/core/learning/course';
import { learningQueries } from '@/core/learning/queries';
import type { User } from '@/core/user/user';
import { fetchPage } from '../common/firebase/pages';

export async function searchPeople(searchKey: string, size: number): Promise<User<number>[]> {
  const query = bindQuery(communityQueries.peopleByName, { deleted: false, searchKey });
  return (await fetchPage<User<number>>(query, null, size)).docs;
}

export async function searchCourses(searchKey: string, size: number): Promise<Course<number>[]> {
  const query = bindQuery(learningQueries.coursesByTitle, { isPublished: true, searchKey });
  return (await fetchPage<Course<number>>(query, null, size)).docs;
}

export async function searchPosts(searchKey: string, size: number): Promise<Post<number>[]> {
  const query = bindQuery(communityQueries.postsByTitle, { status: 'visible', searchKey });
  return (await fetchPage<Post<number>>(query, null, size)).docs;
}
