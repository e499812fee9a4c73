import axios from 'axios';
import {readDevAddresses} from '../../dev/addresses';

/** Returns a client for the running dev backend that acts as the user with `idToken`. */
export function createUserApi({idToken}: {idToken: string}) {
  const {apiUrl} = readDevAddresses(process.env);
  return axios.create({baseURL: apiUrl, headers: {Authorization: `Bearer ${idToken}`}});
}
